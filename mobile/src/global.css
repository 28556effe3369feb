@import 'tailwindcss';
@import 'uniwind';
