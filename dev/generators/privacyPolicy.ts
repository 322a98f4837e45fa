import { mkdirSync, writeFileSync } from 'node:fs';

import { buildPrivacyPage } from './buildPrivacyPage';

const OUTPUT_DIRECTORY = 'dist/privacy';

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(`${OUTPUT_DIRECTORY}/index.html`, buildPrivacyPage());
console.log(`Wrote ${OUTPUT_DIRECTORY}/index.html`);
