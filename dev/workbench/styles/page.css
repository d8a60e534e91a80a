@import '../../app/iconFont.css';
@import './controls.css';
@import './panes.css';
@import './stage.css';

:root {
  --page: #f8fafc;
  --card: #fff;
  --border: #e2e8f0;
  --edge: #cbd5e1;
  --wash: #f1f5f9;
  --text: #1e293b;
  --second: #5b6b82;
  --primary: #4f46e5;
  --on-tint: #4338ca;
  --tint: #e0e7ff;
  --deep-tint: #c7d2fe;
  --night: #1e1b4b;
  --bad: #b91c1c;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    14px/1.35 Roboto,
    system-ui,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

ul,
ol {
  padding: 0;
  list-style: none;
}
h1 {
  font-size: 21px;
}
h2 {
  font-size: 15px;
}
.hint {
  color: var(--second);
  font-size: 13px;
}
.glyph {
  font: 18px/1 MaterialDesignIcons;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
}

.desk {
  flex: 999 1 380px;
  min-width: 0;
  max-width: 1100px;
  padding: 20px 24px;
}
.desk > header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 20px;
  margin-bottom: 16px;
}

.columns {
  container-type: inline-size;
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(370px, 100%), 1fr));
  align-items: start;
  gap: 14px;
}
.columns > div {
  display: flex;
  flex-direction: column;
  gap: 14px;
}

/* In one column the checks come first, beside the controls that they name. */
@container (width < 754px) {
  .columns > div {
    display: contents;
  }
  .pane:has(.steps) {
    order: -1;
  }
}

.notice {
  position: fixed;
  top: 16px;
  right: 160px;
  pointer-events: none;
  display: flex;
  align-items: center;
  gap: 10px;
  max-width: calc(100vw - 184px);
  padding: 14px 18px;
  border-radius: 14px;
  background: var(--text);
  color: var(--card);
  box-shadow: 0 10px 30px #0f172a40;
}
.notice.failed {
  background: var(--bad);
}
