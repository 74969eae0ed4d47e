import sharp from "sharp";

/** A JPEG with some texture, as a photo has. */
export const photo = ({ width = 640, height = 480, mean = 150, sigma = 30 } = {}) =>
  sharp({
    create: {
      width: 32,
      height: 24,
      channels: 3,
      background: "black",
      noise: { type: "gaussian", mean, sigma },
    },
  })
    .resize(width, height, { fit: "fill" })
    .jpeg();
