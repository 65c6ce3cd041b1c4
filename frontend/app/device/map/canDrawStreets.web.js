export const canDrawStreets = () => 'WebGLRenderingContext' in window;
