/** Averages the microphone down to a call's sample rate, and posts it a frame at a time. */
class Microphone extends AudioWorkletProcessor {
  constructor({ processorOptions: call }) {
    super();
    this.step = call.sampleRate / sampleRate;
    this.frame = new Float32Array(call.frameSamples);
    this.filled = this.progress = this.sum = this.count = 0;
  }

  process([[input = []]]) {
    for (const sample of input) {
      this.sum += sample;
      this.count += 1;
      this.progress += this.step;
      if (this.progress >= 1) this.addSample();
    }
    return true;
  }

  addSample() {
    this.frame[this.filled] = this.sum / this.count;
    this.progress -= 1;
    this.sum = this.count = 0;
    this.filled = (this.filled + 1) % this.frame.length;
    if (this.filled === 0) this.port.postMessage(this.frame);
  }
}

registerProcessor('microphone', Microphone);
