@import '../fonts.css';

:root {
  color-scheme: light dark;
  --surface: light-dark(#ffffff, #0f172a);
  --fill: light-dark(#eef1f5, #1d283a);
  --text: light-dark(#0f172a, #e2e8f0);
  --text-muted: light-dark(#5b6b82, #94a3b8);
  accent-color: light-dark(#0e7490, #22d3ee);
}

body {
  margin: 0;
  background: light-dark(#e2e8f0, #111a2b);
  color: var(--text);
  font:
    13px/18px Inter-Regular,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 32px;
  padding: 16px;
}

.phone {
  position: relative;
  width: 390px;
  height: 844px;
  overflow: hidden;
  border: 10px solid #020617;
  border-radius: 54px;
  box-shadow: 0 0 0 2px #475569;
}

.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

/* The camera cutout and the home indicator. */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 16px;
  pointer-events: none;
}

.phone::before {
  top: 10px;
  width: 112px;
  height: 30px;
  background: #020617;
}

.phone::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: var(--text);
}

aside {
  display: grid;
  align-content: start;
  gap: 12px;
  width: 350px;
}

section {
  display: grid;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--surface);
}

h1,
h2,
p,
ul {
  margin: 0;
  padding: 0;
}

h1 {
  font: 20px/32px PlusJakartaSans-Bold;
}

h2 {
  color: var(--text-muted);
  font: 12px/16px Inter-SemiBold;
  text-transform: uppercase;
}

strong {
  font: 15px/20px Inter-SemiBold;
}

p,
output {
  color: var(--text-muted);
  white-space: pre-line;
  overflow-wrap: anywhere;
}

ul {
  display: grid;
  gap: 12px;
  max-height: 180px;
  overflow-y: auto;
}

ul:empty {
  display: none;
}

li {
  display: grid;
  gap: 4px;
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  min-height: 24px;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

button,
select {
  padding: 6px 8px;
  border: 0;
  border-radius: 8px;
  background: var(--fill);
  color: inherit;
  font: 13px/18px Inter-Medium;
  cursor: pointer;
}

button:active {
  opacity: 0.6;
}

@media (width < 600px) {
  main {
    gap: 16px;
    padding: 0 0 16px;
  }

  .phone {
    width: 100%;
    height: 100dvh;
    border: 0;
    border-radius: 0;
    box-shadow: none;
  }
}
