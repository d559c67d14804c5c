import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import sound from '../assets/sounds/offer.mp3';

export function createOfferSound() {
  let player;

  function load() {
    // An offer must be heard with the ringer off and over spoken directions, without stopping them.
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    return Object.assign(createAudioPlayer(sound), { loop: true });
  }

  return {
    play() {
      player ??= load();
      player.play();
    },

    stop() {
      // A player that is only paused would be resumed by expo-audio when the app comes back on screen.
      player?.pause();
      player?.remove();
      player?.release();
      player = null;
    },
  };
}
