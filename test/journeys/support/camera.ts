/** Runs in the page. The camera films a canvas, on which `holdUp` draws a picture. */
export function installCamera(allowed) {
  const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 640 });
  const pen = canvas.getContext('2d');
  const streams = [];
  let picture = null;

  window.holdUp = (png) => {
    picture = png && Object.assign(new Image(), { src: `data:image/png;base64,${png}` });
  };
  window.isFilming = () => streams.some((stream) => stream.active);

  setInterval(() => {
    if (!window.isFilming()) return;
    pen.fillStyle = 'dimgray';
    pen.fillRect(0, 0, 640, 640);
    if (picture) pen.drawImage(picture, 170, 170, 300, 300);
  }, 100);

  navigator.mediaDevices.getUserMedia = async () => {
    if (!allowed) throw new DOMException('Permission denied', 'NotAllowedError');
    streams.push(canvas.captureStream(10));
    return streams.at(-1);
  };
}
