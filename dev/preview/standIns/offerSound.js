import sound from '@sekka/mobile/assets/sounds/offer.mp3';
import { phone } from '../phone.js';

const audio = Object.assign(new Audio(), { preload: 'none', src: sound, loop: true });

export const offerSound = {
  play() {
    phone.set({ sounding: true });
    audio.currentTime = 0;
    // A browser refuses to play before the first click on the page, which expo-audio leaves as an unhandled rejection.
    audio.play().catch(() => {});
  },

  stop() {
    phone.set({ sounding: false });
    audio.pause();
  },
};
