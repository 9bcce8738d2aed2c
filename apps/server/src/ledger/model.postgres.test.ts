import { MINUTE, SECOND } from '@delivery-partner/rules'
import pg from 'pg'
import { expect, onTestFinished, test } from 'vitest'
import { callerAt } from '../../testing/callers'
import { freshDatabase } from '../../testing/databases'
import {
  moneyTraffic,
  MOVES_PER_ROUND,
  seed,
} from '../../testing/money-traffic'
import { startSmsGateway } from '../../testing/sms-gateway'
import { spawnServer } from '../../testing/spawn-server'

const moves = Number(process.env.MONEY_MOVES ?? 400)
const PARTNERS = 4

test(
  `${moves} overlapping moves on two servers agree with the model (MONEY_SEED=${seed})`,
  { timeout: MINUTE + moves * SECOND },
  async ({ annotate }) => {
    const { DATABASE_URL } = await freshDatabase()
    const gateway = await startSmsGateway()
    const settings = {
      DATABASE_URL,
      REQUESTS_PER_MINUTE: '1000000',
      LOG_LEVEL: 'error',
    }
    const servers = await Promise.all(
      [1, 2].map(() => spawnServer(settings, gateway)),
    )
    const database = new pg.Pool({ connectionString: DATABASE_URL })
    onTestFinished(async () => {
      await Promise.all([
        database.end(),
        ...servers.map((one) => one.stop('SIGKILL')),
      ])
      gateway.stop()
    })
    const { ops, onlinePartner } = servers[0]

    let sent = 0
    const send = (token, ...request) =>
      callerAt(servers[sent++ % 2], token).send(...request)
    // These steps move no money, and would take most of the run.
    const skipToDoor = (id) =>
      database.query(
        `update orders set status = 'out_for_delivery' where id = $1`,
        [id],
      )

    async function work(_, lane) {
      const partner = await onlinePartner()
      await partner.listen()
      const traffic = moneyTraffic({ partner, ops, send, lane, skipToDoor })
      for (let made = 0; made < moves / PARTNERS; made += MOVES_PER_ROUND)
        await traffic.playRound()
      await traffic.checkStatements()
      await annotate(JSON.stringify(traffic.tally))
    }
    await Promise.all(Array.from({ length: PARTNERS }, work))

    expect(await ops.ok('GET /ops/audit')).toEqual({
      partnersChecked: PARTNERS,
      differences: [],
    })
  },
)
