html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
  flex: 1;
}

.shell {
  --phone-width: 390px;
  display: flex;
  justify-content: center;
  gap: 40px;
  background: #dde3ee;
  color: #202124;
  font:
    14px/1.45 system-ui,
    Roboto,
    sans-serif;
}
.stage {
  display: flex;
  align-items: center;
}
.stage iframe {
  width: var(--phone-width);
  height: min(844px, 100vh - 48px);
  border: 0;
  border-radius: 28px;
  background: #f8fafd;
  box-shadow: 0 0 0 10px #111827;
}

#panel {
  box-sizing: border-box;
  width: 420px;
  padding: 24px 4px;
  overflow-y: auto;
}
#panel h1 {
  margin: 0;
  font-size: 22px;
}
#panel p {
  margin: 0;
  color: #4b5159;
  overflow-wrap: anywhere;
}
#panel section {
  display: grid;
  gap: 10px;
  margin-top: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: #fff;
}
#panel section > div:not(.row) {
  display: grid;
  gap: 10px;
}
#panel h2 {
  margin: 0;
  color: #5f6368;
  font-size: 12px;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}
#panel label,
#panel .row {
  display: flex;
  align-items: center;
  gap: 8px;
}
#panel label {
  justify-content: space-between;
}
#panel .row {
  flex-wrap: wrap;
}
#panel button,
#panel select,
#panel input,
#panel textarea {
  min-width: 0;
  padding: 7px 12px;
  border: 1px solid #c4cad4;
  border-radius: 10px;
  background: #fff;
  color: inherit;
  font: inherit;
}
#panel input,
#panel textarea {
  flex: 1;
}
#panel button {
  border-color: transparent;
  background: #e8f0fe;
  color: #1765cc;
  font-weight: 600;
  text-align: left;
  cursor: pointer;
}
#panel button:disabled {
  opacity: 0.5;
}
#panel output,
#panel summary {
  overflow-wrap: anywhere;
}
#panel output {
  font-weight: 600;
}
#panel pre {
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
#panel [role='alert'] {
  color: #c5221f;
}

#panel-toggle {
  position: fixed;
  opacity: 0;
  pointer-events: none;
}
#panel-toggle + label {
  display: none;
}

@media (max-width: 880px) {
  .stage,
  .stage iframe {
    width: 100%;
    height: 100%;
    border-radius: 0;
    box-shadow: none;
  }
  #panel {
    display: none;
    position: fixed;
    inset: 0;
    width: auto;
    padding: 16px;
    background: #dde3ee;
  }
  #panel-toggle:checked ~ #panel {
    display: block;
  }
  #panel-toggle + label {
    display: block;
    position: fixed;
    z-index: 1;
    top: 45%;
    right: 0;
    padding: 12px 2px;
    border-radius: 8px 0 0 8px;
    background: #111827;
    color: #fff;
    font-size: 11px;
    writing-mode: vertical-rl;
    cursor: pointer;
  }
}
