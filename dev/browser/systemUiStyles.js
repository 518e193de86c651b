export const SYSTEM_UI_STYLES = `
.system-ui {
  color-scheme: light dark;
  box-sizing: border-box;
  border: 1px solid #8884;
  border-radius: 20px;
  background: light-dark(#f6f6f8, #2c2c2e);
  box-shadow: 0 8px 32px #0005;
  color: CanvasText;
  font: 15px/1.35 system-ui, sans-serif;
}
.system-ui :is(button, input) {
  box-sizing: border-box;
  min-width: 48px;
  min-height: 48px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.system-dialog { width: 288px; padding: 20px; text-align: center; }
.system-dialog::backdrop { background: #0006; }
.system-dialog h2 { margin: 0 0 8px; font-size: 17px; }
.system-dialog :is(button, input) {
  width: 100%;
  margin-top: 8px;
  padding: 0 12px;
  border-radius: 12px;
}
.system-dialog button { background: #8883; font-weight: 600; }
.system-dialog input { border: 1px solid #888; }
.system-banner {
  position: fixed;
  inset: max(8px, env(safe-area-inset-top)) 8px auto;
  z-index: 10000;
  display: flex;
  max-width: 420px;
  margin: auto;
}
.system-banner > :first-child {
  display: grid;
  flex: 1;
  padding: 12px 16px;
  text-align: left;
}
`;
