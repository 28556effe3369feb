// Stands in for global.css: Jest compiles no styles, so looks are checked in a browser.
export {};
