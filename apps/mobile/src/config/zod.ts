import { z } from "zod";

// zod would compile its parsers with `new Function`, which the content security policy forbids.
// This has to run before any shape is declared.
z.config({ jitless: true });
