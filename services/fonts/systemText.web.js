import { SYSTEM_TEXT } from '../../constants/fonts';

function contextFor({ width = 1, height = 1, size, bold }) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  context.font = `${bold ? 'bold ' : ''}${size}px sans-serif`;
  return context;
}

export async function measureSystemText(text, bold) {
  const size = SYSTEM_TEXT.pixelsPerEm;
  return contextFor({ size, bold }).measureText(text).width / size;
}

export async function drawSystemText({ text, color, baseline, ...layout }) {
  const context = contextFor(layout);
  context.fillStyle = color;
  context.fillText(text, 0, baseline);
  return context.canvas.toDataURL('image/png');
}
