// Stands in for the Tailwind stylesheet, which only Metro can compile.
