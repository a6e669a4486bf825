import sharp from 'sharp';

const BADGE_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" font-family="sans-serif" text-anchor="middle">
  <rect width="800" height="600" fill="#39404d"/>
  <rect x="160" y="60" width="480" height="480" rx="16" fill="#f4f7f2"/>
  <path d="M315 95h170l120 120v170L485 505H315L195 385V215z" fill="#8fd3a5"/>
  <circle cx="400" cy="215" r="42" fill="#145c39"/>
  <path d="M325 335a75 68 0 0 1 150 0z" fill="#145c39"/>
  <text x="400" y="405" font-size="44" font-weight="bold" fill="#145c39">SPECIMEN</text>
</svg>`;

export function renderBadgeImage(): Promise<Buffer> {
  return sharp(Buffer.from(BADGE_SVG)).jpeg().toBuffer();
}
