const USUAL_FONT_PX = 16

// The page's style leaves the body at the browser's own font size.
export const textScale =
  parseFloat(getComputedStyle(document.body).fontSize) / USUAL_FONT_PX
