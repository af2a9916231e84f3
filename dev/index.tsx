import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { App } from '../src/App';
import { DeveloperControls } from './controls/DeveloperControls';
import { getSwitch } from './controls/switches';
import { imitateFontScale } from './imitateFontScale';
import { keepFocusDuringPress } from './keepFocusDuringPress';
import { loadFonts } from './loadFonts';
import './preview.css';
import { createPreviewServices } from './standIns/createPreviewServices';

const services = createPreviewServices();
void loadFonts();

const fontScale = Number(getSwitch('fontScale'));
if (fontScale !== 1) {
  imitateFontScale(fontScale);
}

keepFocusDuringPress();

function Preview(): ReactNode {
  return location.pathname === '/dev' ? <DeveloperControls /> : <App services={services} />;
}

registerRootComponent(Preview);
