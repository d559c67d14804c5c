* {
  box-sizing: border-box;
  margin: 0;
}
body {
  color-scheme: dark;
  background: var(--page);
  color: var(--text);
  font:
    500 13px/1.4 'Montserrat Variable',
    'Alexandria Variable',
    sans-serif;
}
main {
  height: 100dvh;
}

.handset {
  display: flex;
  flex-direction: column;
  height: 100%;
}
.handset iframe {
  flex: 1;
  width: 100%;
  border: 0;
  background: var(--page);
  transition: filter 0.3s;
}
.off-screen iframe {
  filter: grayscale(1) brightness(0.6);
}
.status-bar {
  display: none;
}

.panel {
  overflow-y: auto;
  padding: 16px;
  scrollbar-width: thin;
}
.panel > header {
  display: flex;
  gap: 12px;
  align-items: center;
  margin-bottom: 14px;
}
.panel > header img {
  width: 44px;
}
.panel > header p {
  color: var(--quiet);
}
h1 {
  font-size: 20px;
  font-weight: 800;
  letter-spacing: -0.4px;
  line-height: 1.2;
}

.cards {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 320px), 1fr));
  gap: 12px;
  align-items: start;
  min-width: 0;
  padding: 0;
  border: 0;
}
.cards > div {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

/* The app alone, with the panel behind a tab on the edge. */
@media (width < 800px) {
  .panel {
    display: none;
    position: fixed;
    inset: 0;
    background: var(--page);
  }
  .open .panel {
    display: block;
  }
  .opener {
    position: fixed;
    top: 38%;
    right: 0;
    z-index: 1;
    display: grid;
    place-items: center;
    width: 16px;
    height: 48px;
    padding: 0;
    border-radius: 10px 0 0 10px;
    background: var(--track);
    font-size: 11px;
    opacity: 0.75;
  }
  .open .opener {
    top: 16px;
    width: 44px;
    font-size: 20px;
    opacity: 1;
  }
  .panel > header {
    padding-right: 36px;
  }
}

@media (width >= 800px) {
  body {
    background: radial-gradient(900px 700px at 18% 100%, var(--accentWash), var(--page) 75%);
  }
  main {
    display: flex;
    gap: clamp(4px, 2vw, 32px);
    justify-content: center;
    padding-left: 24px;
  }
  .opener {
    display: none;
  }
  .panel {
    flex: 0 1 800px;
  }
  .handset {
    flex: none;
    align-self: center;
    width: 410px;
    height: min(886px, 100% - 24px);
    padding: 0 10px 10px;
    border-radius: 38px;
    background: #000;
    box-shadow:
      0 0 0 2px var(--track),
      0 30px 80px #000;
  }
  .handset iframe {
    border-radius: 14px 14px 28px 28px;
  }
  .status-bar {
    display: flex;
    gap: 7px;
    align-items: center;
    height: 32px;
    padding: 2px 18px 0;
    font-weight: 700;
  }
  .status-bar time {
    flex: 1;
  }
}
