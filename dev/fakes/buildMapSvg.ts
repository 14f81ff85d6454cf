const PALETTES = {
  light: { land: '#E8ECE4', park: '#CDE6C5', water: '#B3D2F2', street: '#F6F8F4', road: '#FFFFFF' },
  dark: { land: '#131A26', park: '#15302A', water: '#16345C', street: '#1D2636', road: '#2F3B50' },
};

/** An invented town with a river, two parks and main roads. */
export function buildMapSvg(mode: keyof typeof PALETTES): string {
  const { land, park, water, street, road } = PALETTES[mode];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="600" viewBox="0 0 400 600" fill="none">
    <rect width="400" height="600" fill="${land}"/>
    <path d="M0 60L400 20M0 140L400 110M0 290L400 310M0 400L400 440M0 540L400 500M40 0L70 600M200 0L215 600M350 0L330 600" stroke="${street}" stroke-width="3"/>
    <path d="M235 170L400 150V262L262 276ZM0 368L86 350L116 440L0 470ZM270 500L380 490L372 580L280 570Z" fill="${park}"/>
    <path d="M-10 240C60 210 120 246 190 270S330 302 410 304" stroke="${water}" stroke-width="14"/>
    <path d="M100 0L160 600M0 452L400 216M0 316L400 376M300 0L258 600M0 190L112 420L150 600" stroke="${road}" stroke-width="6"/>
  </svg>`;
}
