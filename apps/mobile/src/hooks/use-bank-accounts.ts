import { useFetched } from './use-fetched'

export const useBankAccounts = () =>
  useFetched(['bankAccounts'], async (api) => (await api.bankAccounts()).items)
