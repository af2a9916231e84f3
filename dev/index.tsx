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

// On a phone a button leaves the focus in the text input. In a browser a mouse press would take it, which removes
// the toolbar and so moves a sheet's buttons from under the pointer.
document.addEventListener('mousedown', event => {
  if ((event.target as Element).closest('[data-testid="keyboard-toolbar"], [data-testid="sheet"] [role]')) {
    event.preventDefault();
  }
});

function Preview(): ReactNode {
  return location.pathname === '/dev' ? <DeveloperControls /> : <App services={services} />;
}

registerRootComponent(Preview);
