import sharp from 'sharp';

export const plainPicture = (width: number, height: number, background = 'green') =>
  sharp({ create: { width, height, channels: 4, background } });

export const smallJpeg = () => plainPicture(30, 20).jpeg().toBuffer();
