import type { Notice } from '../../estimate';

export const FIBER_SAFETY_NOTICE: Notice = {
  tone: 'info',
  title: 'Cover up before you cut',
  body: 'Wear an N95 or better, eye protection, gloves and long sleeves.',
};
