export { i18n, type Language, languageNames } from './instance'
export { causeText, failureText, noticeText, refusalText } from './texts'
