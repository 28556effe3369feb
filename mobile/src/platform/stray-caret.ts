// Only a browser keeps a caret in a field that was left.
export {};
