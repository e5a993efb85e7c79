@import './messagingApp.css';
@import './sidebar.css';

@font-face {
  font-family: Inter-Regular;
  src: url('../../android/app/src/main/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../android/app/src/main/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../../android/app/src/main/assets/fonts/Inter-Bold.ttf');
}

body {
  margin: 0;
  background: #dfe1e6;
  color: #1c1c1e;
  font:
    15px/21px Inter-Regular,
    sans-serif;
}

/* The window must not scroll: react-native-web measures views against the viewport. */
.page {
  position: relative;
  box-sizing: border-box;
  height: 100vh;
  overflow: auto;
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 24px;
  padding: 24px;
}

.phone {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 372px;
  height: clamp(640px, 100vh - 48px, 800px);
  overflow: clip;
  border-radius: 28px;
  background: var(--background);
  color: var(--foreground);
  box-shadow: 0 12px 32px rgb(0 0 0 / 18%);
  /* Contains the fixed-position layers of sheets and toasts. */
  transform: translateZ(0);
}

/* Android draws no focus ring or scrollbar track. */
.phone * {
  scrollbar-width: none;
}

.phone :is(input, textarea) {
  outline: none;
}

/* A multi-line TextInput grows with its text on Android. */
.phone textarea {
  field-sizing: content;
}

.status-bar {
  padding: 10px 24px 6px;
  font:
    13px/18px Inter-SemiBold,
    sans-serif;
}

.screen {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

/* Screenshots let one phone fill the window, so that the window has its size. */
.phone.fullscreen {
  position: fixed;
  inset: 0;
  width: auto;
  height: auto;
  border-radius: 0;
}

.phone.fullscreen .status-bar {
  display: none;
}

.page:has(.phone.fullscreen) > :not(.fullscreen),
.concealed {
  position: absolute;
  visibility: hidden;
  opacity: 0;
}

.skeleton div:empty {
  background: var(--bar-color);
}

/* As on the phone, a covered screen keeps its layout, and so its scroll position. */
.screen [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
