import { setTimeout as sleep } from 'node:timers/promises'
import { MINUTE } from '@delivery-partner/rules'
import fc from 'fast-check'
import { expect, onTestFinished, test } from 'vitest'
import { callerAt } from '../../testing/callers'
import { freshDatabase } from '../../testing/databases'
import { moneyTraffic, seed } from '../../testing/money-traffic'
import { startSmsGateway } from '../../testing/sms-gateway'
import { spawnServer } from '../../testing/spawn-server'

const kills = Number(process.env.MONEY_KILLS ?? 3)

test(
  `${kills} kills under money traffic lose and double nothing (MONEY_SEED=${seed})`,
  { timeout: (2 + kills) * MINUTE },
  async ({ annotate }) => {
    const gateway = await startSmsGateway()
    const settings = { ...(await freshDatabase()), OFFER_SECONDS: '3600' }
    const server = await spawnServer(settings, gateway)
    const partners = []
    let restarted = Promise.resolve()
    let isOver = false
    onTestFinished(async () => {
      isOver = true
      await restarted
      await server.stop('SIGKILL')
      gateway.stop()
    })
    while (partners.length < 3) partners.push(await server.onlinePartner())

    const requests = { answered: 0, cutOff: 0 }
    async function send(token, ...request) {
      const life = restarted
      await life
      try {
        const reply = await callerAt(server, token).send(...request)
        requests.answered++
        return reply
      } catch (error) {
        if (life === restarted) throw error
        requests.cutOff++
        return send(token, ...request)
      }
    }

    async function killAndStart() {
      await server.stop('SIGKILL')
      await server.start()
      // However long that took, each partner has now been heard from.
      for (const partner of partners) await partner.ping()
    }

    async function keepKilling() {
      const gap = fc.noBias(
        fc.record({
          replies: fc.integer({ min: 10, max: 80 }),
          ms: fc.nat(30),
        }),
      )
      for (const { replies, ms } of fc.sample(gap, { seed, numRuns: kills })) {
        const due = requests.answered + replies
        while (requests.answered < due && !isOver) await sleep(5)
        await sleep(ms)
        if (!isOver) await (restarted = killAndStart())
      }
      isOver = true
    }

    async function work(partner, lane) {
      const traffic = moneyTraffic({ partner, ops: server.ops, send, lane })
      while (!isOver) await traffic.playRound()
      await traffic.checkStatements()
      await annotate(JSON.stringify(traffic.tally))
    }
    await Promise.all([keepKilling(), ...partners.map(work)])

    await annotate(JSON.stringify(requests))
    expect(requests.cutOff).toBeGreaterThanOrEqual(kills)
    expect((await server.ops.ok('GET /ops/audit')).differences).toEqual([])
  },
)
