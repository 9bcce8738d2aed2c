import { useStore } from 'zustand'
import { account } from '@/runtime/this-phone'

export const useAccount = () => ({ ...account, ...useStore(account.state) })
