const LEG_POSITIONS = ['L228 196', 'L310 138', 'L286 184'];
const BACKGROUNDS = ['#E3EBDD', '#F6EBCB', '#F9E9E1'];

/** Returns a drawing of a seated figure, which stands in for a photo of an exercise. */
export function getSamplePhotoUri(index: number): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="750" viewBox="0 0 400 250">
    <rect width="400" height="250" fill="${BACKGROUNDS[index % 3]}"/>
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="M40 218H360" stroke="#C9BBA8" stroke-width="3"/>
      <path d="M132 78V215M132 158H214V215" stroke="#8A6A58" stroke-width="8"/>
      <path d="M158 142H226L230 208H246" stroke="#8FAA8B" stroke-width="17"/>
      <path d="M158 141H228${LEG_POSITIONS[(index + 1) % 3]}" stroke="#48654F" stroke-width="19"/>
      <path d="M157 84V132" stroke="#C9705F" stroke-width="32"/>
      <path d="M160 88L172 118L202 126" stroke="#E5A392" stroke-width="12"/>
    </g>
    <circle cx="160" cy="48" r="17" fill="#E5A392"/>
  </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
