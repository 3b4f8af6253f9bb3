export const WORKSHEET = `
  <rect width="300" height="400" fill="#F4EFE4"/>
  <g font-family="serif" font-size="11" fill="#22222A" transform="translate(14) rotate(-1)">
    <text x="62" y="52" font-size="14" font-weight="bold">Sample worksheet</text>
    <text x="62" y="100">1. Differentiate y = x³ − 4x.</text>
    <text x="62" y="204" font-size="14">2. Evaluate</text>
    <text x="148" y="208" font-size="26">∫</text>
    <text x="162" y="189" font-size="8">2</text>
    <text x="157" y="219" font-size="8">0</text>
    <text x="168" y="204" font-size="14">3t² dt</text>
    <text x="62" y="306">3. Solve x² − 5x + 6 = 0.</text>
  </g>`;

export const PRODUCT = `
  <linearGradient id="glaze">
    <stop offset="0" stop-color="#3FA39A"/><stop offset="1" stop-color="#17605E"/>
  </linearGradient>
  <rect width="300" height="400" fill="#EBD9C3"/>
  <rect y="262" width="300" height="138" fill="#B9855A"/>
  <ellipse cx="156" cy="306" rx="84" ry="13" opacity="0.22"/>
  <circle cx="202" cy="226" r="32" fill="none" stroke="#1B6966" stroke-width="14"/>
  <path d="M78 164h124v116q0 28-62 28t-62-28Z" fill="url(#glaze)"/>
  <ellipse cx="140" cy="164" rx="62" ry="14" fill="#F6F1E7"/>
  <ellipse cx="140" cy="166" rx="54" ry="9" fill="#4B2E1E"/>
  <path d="M124 140q-14-18 0-34t0-34M156 140q-14-18 0-34t0-34" fill="none" stroke="white"
    stroke-width="5" stroke-linecap="round" opacity="0.6"/>`;

/** A scene as a JPEG, by its URI. */
export async function photograph(scene: string): Promise<string> {
  const drawing = new Image();
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 300 400">${scene}</svg>`;
  drawing.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await drawing.decode();

  const canvas = new OffscreenCanvas(1200, 1600);
  canvas.getContext('2d')?.drawImage(drawing, 0, 0, canvas.width, canvas.height);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
}
