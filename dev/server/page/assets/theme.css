@font-face {
  font-family: Fraunces;
  font-weight: 600;
  src: url(Fraunces_600SemiBold.ttf);
}
@font-face {
  font-family: Literata;
  src: url(Literata_400Regular.ttf);
}
@font-face {
  font-family: 'Source Sans 3';
  src: url(SourceSans3_400Regular.ttf);
}
@font-face {
  font-family: 'Source Sans 3';
  font-weight: 600;
  src: url(SourceSans3_600SemiBold.ttf);
}
@font-face {
  font-family: 'Courier Prime';
  src: url(CourierPrime_400Regular.ttf);
}

:root {
  color-scheme: light dark;
  --desk: light-dark(#ede6d8, #16181d);
  --paper: light-dark(#fbf8f1, #24272e);
  --ink: light-dark(#1f2a3c, #ece5d6);
  --pencil: light-dark(#5f594f, #b3ac9e);
  --wax: light-dark(#9a2f28, #e59a8c);
  --airmail: light-dark(#2c5680, #9dbfe3);
  --outline: light-dark(#857c6c, #7c808a);
  --paper-shadow: 0 1px 2px rgb(46 35 16 / 14%), 0 5px 14px rgb(46 35 16 / 8%);
  --airmail-stripes: repeating-linear-gradient(
    135deg,
    var(--wax) 0 14px,
    transparent 0 24px,
    var(--airmail) 0 38px,
    transparent 0 48px
  );
}
