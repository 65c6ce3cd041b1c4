// Browsers whose microphone plays a tone, and a way to hear what their speaker plays.
import fs from 'node:fs';

const RATE = 48_000;

/** Writes a WAV file of two seconds. The tone swells and fades as speech does, or it would be filtered as noise. */
export function writeTone(file, hertz) {
  const samples = Int16Array.from({ length: 2 * RATE }, (_, index) => {
    const time = index / RATE;
    return 16_000 * Math.sin(2 * Math.PI * hertz * time) * Math.abs(Math.sin(Math.PI * 2 * time));
  });
  const header = Buffer.from('RIFF....WAVEfmt ....................data....');
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.writeUInt32LE(16, 16);
  // Uncompressed, one channel, and 16 bits a sample.
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(RATE, 24);
  header.writeUInt32LE(RATE * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.writeUInt32LE(samples.byteLength, 40);
  fs.writeFileSync(file, Buffer.concat([header, Buffer.from(samples.buffer)]));
}

/** Copies whatever the page goes on to play into an analyser. */
export const tapSpeaker = (page) =>
  page.evaluate(() => {
    const { connect } = AudioNode.prototype;
    AudioBufferSourceNode.prototype.connect = function (destination) {
      if (window.speakerTap?.context !== this.context)
        window.speakerTap = new AnalyserNode(this.context, { fftSize: 4096, smoothingTimeConstant: 0 });
      connect.call(this, window.speakerTap);
      return connect.call(this, destination);
    };
  });

/** The strongest pitch of the speaker's last half second, to the nearest 20 Hz, or null for silence. */
export const pitchPlaying = (page) =>
  page.evaluate(() => {
    const tap = window.speakerTap;
    if (!tap) return null;
    const decibels = new Float32Array(tap.frequencyBinCount);
    tap.getFloatFrequencyData(decibels);
    const loudest = Math.max(...decibels);
    const hertz = (decibels.indexOf(loudest) * tap.context.sampleRate) / tap.fftSize;
    return loudest < -90 ? null : Math.round(hertz / 20) * 20;
  });
