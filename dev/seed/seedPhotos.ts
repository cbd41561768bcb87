import type { Api } from '@kinbell/client';
import sharp from 'sharp';

function drawSunflower(x: number, y: number): string {
  const petals = Array.from(
    { length: 12 },
    (_, index) => `<ellipse cy="-27" rx="7" ry="16" transform="rotate(${index * 30})"/>`
  );
  return `<g transform="translate(${x} ${y})">
    <path d="M-3 0h6v220h-6zM0 90q10-35 42-30q-8 32-42 30" fill="#3d7a3f"/>
    <g fill="#f7c531">${petals.join('')}</g><circle r="16" fill="#5b3a1e"/>
  </g>`;
}

const PHOTOS = [
  {
    sender: 'member',
    caption: 'We made it to the top!',
    shapes: `<rect width="400" height="300" fill="#f9c98d"/>
      <circle cx="290" cy="110" r="38" fill="#fff1cf"/>
      <path d="M0 210 120 70l100 115 60-55 120 90v80H0z" fill="#7d6b91"/>
      <path d="m120 70 35 40-22-6-13 15-12-15-22 6z" fill="#fff"/>
      <path d="M0 240q110-50 220-5t180-10v75H0z" fill="#34515e"/>`,
  },
  {
    sender: 'owner',
    caption: 'The sunflowers you planted with Leo',
    shapes: `<rect width="400" height="300" fill="#bfe3f5"/>
      <path d="M0 235q200-50 400 0v65H0z" fill="#8cc063"/>
      ${drawSunflower(85, 135)}${drawSunflower(200, 90)}${drawSunflower(310, 150)}`,
  },
  {
    sender: 'owner',
    caption: 'Sunday at the lake',
    shapes: `<rect width="400" height="300" fill="#cdeaf7"/>
      <circle cx="70" cy="60" r="26" fill="#ffd966"/>
      <path d="M0 190q80-70 170-15t230-35v60H0z" fill="#6ba776"/>
      <rect y="190" width="400" height="110" fill="#3f8fbf"/>
      <path d="M232 90v125h-70zM240 115l48 100h-48z" fill="#fff"/>
      <path d="M160 222h135l-22 25h-92z" fill="#c8452f"/>`,
  },
] as const;

export async function seedPhotos(
  circleId: string,
  apis: Record<'owner' | 'member', Api>
): Promise<void> {
  for (const { sender, caption, shapes } of PHOTOS) {
    const svg = `<svg width="1600" height="1200" viewBox="0 0 400 300">${shapes}</svg>`;
    const png = await sharp(Buffer.from(svg)).png().toBuffer();
    const { path } = await apis[sender].media.uploadFile(circleId, new Blob([png]));
    await apis[sender].photos.createPhoto(circleId, { path, caption });
  }
}
