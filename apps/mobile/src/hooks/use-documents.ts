import { useFetched } from './use-fetched'

export const useDocuments = () =>
  useFetched(['documents'], async (api) => (await api.documents()).items)
