html,
body,
#root {
  display: flex;
  height: 100%;
  margin: 0;
  overflow: hidden;
  width: 100%;
}

/* A phone has no scrollbars, font hinting or focus outlines. */
* {
  scrollbar-width: none;
  text-rendering: geometricPrecision;
}

input,
textarea {
  outline: none;
}

/* A browser scrolls hidden overflow to reveal a focused field, which would shift an opening sheet. */
[role='dialog'] > div {
  overflow: clip !important;
}

.desk {
  align-items: center;
  background: #e2dfee;
  color: #14111d;
  display: flex;
  flex: 1;
  font: 14px/20px PlusJakartaSans-Regular;
  gap: 40px;
  justify-content: center;
}

.desk iframe {
  border: 0;
  border-radius: 20px;
  box-shadow: 0 0 0 8px #14111d;
  height: min(844px, 100vh - 32px);
  width: 390px;
}

.desk aside {
  display: grid;
  gap: 8px;
  max-height: 100vh;
  overflow-y: auto;
  width: 280px;
}

.desk h1 {
  font: 22px/28px SpaceGrotesk-SemiBold;
  margin: 0;
}

.desk p {
  margin: 0 0 4px;
}

.desk a {
  color: #6222c8;
}

.desk button {
  background: #fff;
  border: 1px solid #cfc7e2;
  border-radius: 14px;
  color: inherit;
  cursor: pointer;
  display: grid;
  font: inherit;
  padding: 8px 14px;
  text-align: left;
}

.desk button strong {
  font-family: PlusJakartaSans-SemiBold;
  font-weight: normal;
}

.notification {
  background: #f2f0f7;
  border: 0;
  border-radius: 20px;
  box-shadow: 0 8px 24px #17102940;
  color: #14111d;
  cursor: pointer;
  display: grid;
  font: 14px/20px system-ui;
  inset: calc(env(safe-area-inset-top) + 8px) 8px auto;
  padding: 12px 16px;
  position: fixed;
  text-align: left;
  width: calc(100% - 16px);
}

.time-picker {
  background: #efebf6;
  border: 0;
  border-radius: 10px;
  color: #14111d;
  font: 14px SpaceGrotesk-SemiBold;
  height: 36px;
  padding: 0;
  text-align: center;
  width: 80px;
}

.time-picker.dark {
  background: #282138;
  color: #f4f2f9;
  color-scheme: dark;
}

.time-picker::-webkit-calendar-picker-indicator {
  display: none;
}
