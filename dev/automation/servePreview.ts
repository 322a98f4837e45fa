import { startPreviewServer } from './preview';

void startPreviewServer();
