/** A PNG of a made-up card, as a file to choose. */
export async function pictureFile(page, width = 800, height = 500) {
  const address = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size)
      const pen = canvas.getContext('2d')
      pen.scale(size.width / 16, size.height / 10)
      pen.fillStyle = 'lightsteelblue'
      pen.fillRect(0, 0, 16, 10)
      pen.fillStyle = 'slategray'
      pen.fillRect(1, 2, 4, 6)
      for (const top of [2, 4.5, 7]) pen.fillRect(6, top, 9, 1)
      return canvas.toDataURL()
    },
    { width, height },
  )
  return {
    name: 'card.png',
    mimeType: 'image/png',
    buffer: Buffer.from(address.split(',')[1], 'base64'),
  }
}
