.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  padding: 16px;
  background: #eef2f7;
  color: #111827;
  font:
    14px/1.45 system-ui,
    sans-serif;
}

.workbench iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #111827;
  border-radius: 36px;
  background: white;
}

.workbench aside {
  width: 360px;
  height: min(844px, 100vh - 48px);
  overflow-y: auto;
}

.workbench h2 {
  margin: 20px 0 4px;
  font-size: 16px;
}

.workbench p {
  margin: 0 0 10px;
}

.workbench p,
.workbench small {
  display: block;
  color: #4b5563;
}

.workbench button,
.workbench details {
  display: block;
  box-sizing: border-box;
  width: 100%;
  margin-top: 8px;
  padding: 10px 14px;
  border: 1px solid #d1d5db;
  border-radius: 10px;
  background: white;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

.workbench button:hover {
  border-color: #035df9;
}

.workbench pre {
  font: inherit;
  white-space: pre-wrap;
}

@media (width <= 600px) {
  .workbench iframe {
    display: none;
  }
}
