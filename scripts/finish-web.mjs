import { prepareCaching } from './web-caching.mjs';
import { slimFonts } from './web-fonts.mjs';

await slimFonts('dist/web');
await prepareCaching('dist/web');
