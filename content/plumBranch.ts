const PETAL_ANGLES = [0, 72, 144, 216, 288];

function drawBlossom(transform: string, color: string): string {
  const petals = PETAL_ANGLES.map(
    (angle) => `<circle cy="-12" r="10.5" fill="${color}" transform="rotate(${angle})"/>`,
  );
  const stamens = PETAL_ANGLES.map(
    (angle) =>
      `<path d="M-.55 0V-8.5a1.6 1.6 0 1 1 1.1 0V0Z" fill="#FFF6E4" transform="rotate(${angle})"/>`,
  );
  return `<g transform="${transform}">${petals.join('')}${stamens.join('')}<circle r="3.6" fill="#F0CF98"/></g>`;
}

export const PLUM_BRANCH_ASPECT_RATIO = 210 / 185;

/** The app's motif, for screens and the PDF header. Its colours suit both themes. */
export const PLUM_BRANCH_SVG = [
  '<svg viewBox="0 0 210 185">',
  '<g fill="none" stroke="#8A6A58" stroke-linecap="round" stroke-linejoin="round">',
  '<path d="M22 168Q58 150 80 118T132 74" stroke-width="6"/>',
  '<path d="M132 74Q158 62 180 30" stroke-width="4"/>',
  '<path d="M76 124Q62 96 66 60M106 88Q136 100 164 126" stroke-width="3.5"/>',
  '</g>',
  '<path d="M50 151Q66 172 92 164Q78 142 50 151Z" fill="#8FAA8B"/>',
  '<path d="M150 63Q138 40 148 20Q164 40 150 63ZM68 102Q44 104 32 86Q56 78 68 102Z" fill="#A9BF9C"/>',
  drawBlossom('translate(112 84) scale(1.3) rotate(10)', '#C9705F'),
  drawBlossom('translate(65 52) scale(0.95) rotate(-14)', '#E5A392'),
  drawBlossom('translate(164 128) scale(0.85) rotate(26)', '#E5A392'),
  '<circle cx="181" cy="28" r="7" fill="#B4553F"/>',
  '<circle cx="170" cy="58" r="5" fill="#E5A392"/>',
  '</svg>',
].join('');
