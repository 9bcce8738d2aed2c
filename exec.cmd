@rem The npm scripts use `exec`, so that signals reach Node and not a shell.
@rem Windows has no such command, and finds this file instead.
@%*
