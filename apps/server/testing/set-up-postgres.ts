import { startCluster } from './postgres-cluster'

export default async function prepareCluster({ provide }) {
  const cluster = await startCluster({ fsync: 'off' })
  provide('clusterUrl', cluster.url)
  return cluster.remove
}
