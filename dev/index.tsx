import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { App } from '../src/App';
import { DeveloperControls } from './controls/DeveloperControls';
import { getSwitch } from './controls/switches';
import { imitateFontScale } from './imitateFontScale';
import { loadFonts } from './loadFonts';
import './preview.css';
import { createPreviewServices } from './standIns/createPreviewServices';

const services = createPreviewServices();
void loadFonts();

const fontScale = Number(getSwitch('fontScale'));
if (fontScale !== 1) {
  imitateFontScale(fontScale);
}

// On a phone a toolbar key leaves the focus in the text input; in a browser a mouse press would take it.
document.addEventListener('mousedown', event => {
  if ((event.target as Element).closest('[data-testid="keyboard-toolbar"]')) {
    event.preventDefault();
  }
});

function Preview(): ReactNode {
  return location.pathname === '/dev' ? <DeveloperControls /> : <App services={services} />;
}

registerRootComponent(Preview);
