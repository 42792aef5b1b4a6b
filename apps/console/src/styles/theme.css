@font-face {
  font-family: 'Courier Prime';
  font-display: swap;
  src: url('@expo-google-fonts/courier-prime/400Regular/CourierPrime_400Regular.ttf');
}

/* The values of LOOK.md. */
:root {
  --desk: #ede6d8;
  --paper: #fbf8f1;
  --ink: #1f2a3c;
  --pencil: #5f594f;
  --wax: #9a2f28;
  --airmail: #2c5680;
  --moss: #47603f;
  --rule: #d9cfbb;
  --outline: #857c6c;
  --paper-shadow: 0 1px 2px rgb(46 35 16 / 14%), 0 5px 14px rgb(46 35 16 / 8%);
  --font-letter: Literata, serif;
  --font-heading: Fraunces, serif;
  --font-control: 'Source Sans 3', sans-serif;
  --font-postmark: 'Courier Prime', monospace;
  --target-size: 44px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --desk: #16181d;
    --paper: #24272e;
    --ink: #ece5d6;
    --pencil: #b3ac9e;
    --wax: #e59a8c;
    --airmail: #9dbfe3;
    --moss: #a9c49e;
    --rule: #383c45;
    --outline: #7c808a;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--desk);
  color: var(--ink);
  font: 1rem/1.45 var(--font-control);
  overflow-wrap: break-word;
}
