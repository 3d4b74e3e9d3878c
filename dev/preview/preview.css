* {
  scrollbar-width: none;
}

body {
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

/* The app draws its own focus border around a text field. */
input,
textarea {
  outline: none;
}

/* Text enlarged by --text-scale. react-native-web ignores a Text's own limit, so the main ones follow. */
body {
  text-size-adjust: var(--text-scale, 100%);
}

[role='tab'] {
  text-size-adjust: min(var(--text-scale, 100%), 115%);
}

[role='checkbox'],
[role='radiogroup'],
[role='searchbox'],
[aria-live] [role='heading'],
[aria-live][dir]:not([role='alert']),
[aria-valuetext],
[role='heading'][style*='font-size: 27px'],
[style*='Jersey25'],
[style*='Jersey25'] + [role='button'] {
  text-size-adjust: min(var(--text-scale, 100%), 130%);
}

[role='contentinfo'],
[data-testid='base-map'] ~ *,
[aria-hidden] + [role='heading'][style*='Jersey25'],
[style*='material-community'] {
  text-size-adjust: 100%;
}

/* Black or white, whichever contrasts with the screen, because a browser ignores <StatusBar>. */
.status-bar {
  position: fixed;
  inset: 0 0 auto;
  z-index: 10000;
  pointer-events: none;
  backdrop-filter: blur(6px) grayscale(1) invert(1) contrast(100);
}

.home-indicator {
  position: fixed;
  inset: auto 33% 8px;
  z-index: 10000;
  height: 5px;
  border-radius: 3px;
  pointer-events: none;
  background: #8590a6;
}

.phone-frame {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 56px);
  border: 11px solid #03050b;
  border-radius: 54px;
  box-shadow:
    0 0 0 2px #3a4668,
    10px 10px 0 2px #00000040;
}
