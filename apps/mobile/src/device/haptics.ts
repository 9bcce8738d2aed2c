import * as Haptics from 'expo-haptics'
import { succeeds } from '../utils/promises'

const notify = (outcome: Haptics.NotificationFeedbackType) =>
  void succeeds(() => Haptics.notificationAsync(outcome))

export const haptics = {
  tap: () => void succeeds(Haptics.selectionAsync),
  success: () => notify(Haptics.NotificationFeedbackType.Success),
  failure: () => notify(Haptics.NotificationFeedbackType.Error),
}
