:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

/* The smallest phones have a home button and no notch. */
@media (max-width: 340px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
  .home-indicator {
    display: none;
  }
}

/* A page cannot set env(safe-area-inset-*), so elements that use it get these values. */
[style*='env(safe-area-inset-top)'] {
  padding-top: var(--inset-top) !important;
}
[style*='env(safe-area-inset-bottom)'] {
  padding-bottom: var(--inset-bottom) !important;
}

body {
  background: #faf6f3;
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

/* Phones draw no scroll bar gutter, tap highlight or focus ring around a text field. */
* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}
input:focus,
textarea:focus {
  outline: none;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 100000;
  color: #fff;
  mix-blend-mode: difference;
  pointer-events: none;
}
.status-bar {
  inset: 0 8% auto 9%;
  display: flex;
  height: var(--inset-top);
  align-items: center;
  justify-content: space-between;
  font: 14px Manrope-Bold;
}
.status-bar::before {
  content: '9:41';
}
.home-indicator {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.system-dialog {
  box-sizing: border-box;
  padding: 16px;
  border: 0;
  outline: none;
  background: #f2f2f7;
  color: #1c1c1e;
  font: 15px Manrope-Medium;
}
.system-dialog[open] {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.system-dialog::backdrop {
  background: rgb(0 0 0 / 40%);
}
.system-dialog.sheet {
  width: 100%;
  max-width: none;
  max-height: calc(100% - var(--inset-top) - 12px);
  margin: auto 0 0;
  padding-bottom: calc(var(--inset-bottom) + 12px);
  border-radius: 16px 16px 0 0;
}
.system-dialog.alert {
  width: 280px;
  border-radius: 16px;
  text-align: center;
}
.system-dialog h2 {
  margin: 0;
  font: 17px Manrope-Bold;
}
.system-dialog p {
  margin: 0;
  color: #55555a;
  font-size: 13px;
  overflow-wrap: anywhere;
}
.system-dialog footer {
  display: flex;
  gap: 8px;
}
.system-dialog footer button {
  flex: auto;
  min-height: 44px;
  border: 0;
  border-radius: 12px;
  background: #fff;
  color: #0a5fd0;
  font: 15px Manrope-Bold;
  cursor: pointer;
}
.system-dialog footer .primary {
  background: #0a5fd0;
  color: #fff;
}

.shared-file {
  display: grid;
  min-height: 120px;
  gap: 10px;
  padding: 10px;
  overflow: auto;
  border-radius: 12px;
  background: #d9d9df;
}
.shared-file img {
  width: 100%;
  background: #fff;
}
.shared-file pre {
  margin: 0;
  padding: 8px;
  background: #fff;
  font-size: 11px;
}

.sample-grid {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 4px;
  overflow: auto;
}
.sample-grid button {
  padding: 0;
  border: 0;
  cursor: pointer;
}
.sample-grid img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  object-fit: cover;
}

.system-date-picker {
  min-height: 48px;
  margin: 8px 0;
  padding: 0 14px;
  border: 0;
  border-radius: 12px;
  background: #f2f2f7;
  font: 16px Manrope-SemiBold;
}

.startup-message {
  margin: auto;
  padding: 32px;
  color: #6e5f58;
  font: 15px/1.5 Manrope-SemiBold;
  text-align: center;
}

.system-dialog input {
  font: inherit;
}
.system-dialog ::file-selector-button {
  height: 44px;
  margin-right: 12px;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  background: #fff;
  color: #0a5fd0;
  font: 15px Manrope-Bold;
  cursor: pointer;
}
