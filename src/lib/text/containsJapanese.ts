export { containsJapanese } from '@content/containsJapanese';
