import { useState } from 'react';
import { IoClose, IoConstruct } from 'react-icons/io5';
import { ClockCard } from './cards/ClockCard.jsx';
import { MyOrderCard } from './cards/MyOrderCard.jsx';
import { OperationsCard } from './cards/OperationsCard.jsx';
import { OrdersCard } from './cards/OrdersCard.jsx';
import { PermissionsCard } from './cards/PermissionsCard.jsx';
import { PhoneCard } from './cards/PhoneCard.jsx';
import { PlatformCard } from './cards/PlatformCard.jsx';
import { PositionCard } from './cards/PositionCard.jsx';
import { SignInCard } from './cards/SignInCard.jsx';
import { Handset } from './Handset.jsx';
import { connectPhone } from './phoneLink.js';

export function Workbench({ icon }) {
  const [hasLoaded, setHasLoaded] = useState(false);
  // Whether the panel is shown over the app. It matters only in a narrow window, where the app fills the page.
  const [isOpen, setIsOpen] = useState(false);

  function onLoad(event) {
    connectPhone(event);
    setHasLoaded(true);
  }

  return (
    <main className={isOpen ? 'open' : ''}>
      <Handset onLoad={onLoad} />
      <button
        type="button"
        className="opener"
        aria-label="Dev panel"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      >
        {isOpen ? <IoClose /> : <IoConstruct />}
      </button>
      <div className="panel">
        <header>
          <img src={icon} alt="" />
          <div>
            <h1>Dev panel</h1>
            <p>Sign in and go online: an order follows in a few seconds. This side plays the rest of the world.</p>
          </div>
        </header>
        <fieldset className="cards" disabled={!hasLoaded}>
          <div>
            <SignInCard />
            <PhoneCard />
            <PermissionsCard />
          </div>
          <div>
            <OrdersCard />
            <MyOrderCard />
            <PositionCard />
            <ClockCard />
            <OperationsCard />
            <PlatformCard />
          </div>
        </fieldset>
      </div>
    </main>
  );
}
