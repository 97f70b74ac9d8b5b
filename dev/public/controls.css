body {
  background: #e7e1db;
  color: #231713;
  font: 13px Manrope-Medium;
}
main {
  display: flex;
  box-sizing: border-box;
  min-height: 100%;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 24px 48px;
  padding: 20px;
}

iframe {
  max-height: calc(100vh - 60px);
  border: 10px solid #1a1210;
  border-radius: 52px;
  background: #faf6f3;
  box-shadow: 0 24px 60px rgb(43 23 16 / 28%);
}
iframe[width='320'] {
  border-radius: 24px;
}

aside {
  display: grid;
  width: 460px;
  max-height: calc(100vh - 40px);
  gap: 12px;
  overflow-y: auto;
  scrollbar-width: thin;
}
aside > header {
  padding: 20px;
  border-radius: 20px;
  background: linear-gradient(135deg, #2b1710, #6b2810);
  color: #f0cdbc;
}
h1 {
  margin: 0;
  color: #fff;
  font: 22px Manrope-ExtraBold;
}
header p {
  margin: 6px 0 0;
  line-height: 1.5;
}
header code {
  color: #fff;
  font-family: Manrope-Bold;
  user-select: all;
}

button {
  border: 0;
  font-family: Manrope-Bold;
  cursor: pointer;
}
.actions {
  display: flex;
  gap: 8px;
  margin-top: 14px;
}
.actions a {
  text-align: center;
  text-decoration: none;
  padding: 0 16px;
  border-radius: 12px;
  background: rgb(255 255 255 / 14%);
  color: #fff;
  font: 14px/40px Manrope-Bold;
}
.actions .primary {
  flex: 1;
  background: #fff;
  color: #a23309;
}

section {
  padding: 14px 16px 8px;
  border-radius: 16px;
  background: #fff;
}
h2 {
  margin: 0 0 4px;
  font: 15px Manrope-ExtraBold;
}
.control {
  display: flex;
  min-height: 40px;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.control + .control {
  border-top: 1px solid #f1eae5;
}
.options {
  display: flex;
  padding: 2px;
  border-radius: 10px;
  background: #f4eeea;
}
.options button {
  height: 28px;
  padding: 0 10px;
  border-radius: 8px;
  background: none;
  color: #6e5f58;
  font-size: 12px;
  white-space: nowrap;
}
.options button[aria-pressed='true'] {
  background: #b53a0b;
  color: #fff;
}
/* Defaults stay quiet, so a changed control stands out. */
.options .default[aria-pressed='true'] {
  background: #fff;
  box-shadow: 0 1px 3px rgb(43 23 16 / 16%);
  color: #231713;
}
