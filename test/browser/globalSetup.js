import { findChromium } from './browserSession.js';
import { exportWebApp } from './webExport.js';

export default function prepareBrowserTests() {
  findChromium();
  exportWebApp();
}
