/* Marks the phone's sensor housing and home indicator, to reveal content that they would cover. */
html:has(#root)::before,
html:has(#root)::after {
  content: '';
  position: fixed;
  left: 50%;
  z-index: 100000;
  border-radius: 16px;
  transform: translateX(-50%);
}

html:has(#root)::before {
  top: 10px;
  width: 108px;
  height: 30px;
  background: #000;
}

html:has(#root)::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #808080;
}
