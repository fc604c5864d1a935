@font-face {
  font-family: 'Inter-Regular';
  src: url('../../apps/mobile/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('../../apps/mobile/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../apps/mobile/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Inter-Bold';
  src: url('../../apps/mobile/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-Bold';
  src: url('../../apps/mobile/assets/fonts/PlusJakartaSans-Bold.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-ExtraBold';
  src: url('../../apps/mobile/assets/fonts/PlusJakartaSans-ExtraBold.ttf');
}
