import { IoAirplane, IoBatteryFull, IoCellular, IoNavigate, IoVolumeHigh } from 'react-icons/io5';
import { usePhone } from './phoneLink.js';
import { useCairo } from './useCairo.js';

export function Handset({ onLoad }) {
  const { network, sharingLocation, sounding, onScreen } = usePhone();
  return (
    <div className={onScreen ? 'handset' : 'handset off-screen'}>
      <div className="status-bar">
        <time>{useCairo()?.time}</time>
        {sounding && <IoVolumeHigh title="The offer sound is playing" />}
        {sharingLocation && <IoNavigate title="Sharing location" />}
        {network ? <IoCellular title="Signal" /> : <IoAirplane title="No network" />}
        <IoBatteryFull aria-hidden size={20} />
      </div>
      <iframe title="The app" src="/app" onLoad={onLoad} />
    </div>
  );
}
