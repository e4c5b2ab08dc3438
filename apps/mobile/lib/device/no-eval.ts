import { z } from 'zod';

// Zod compiles a much-used schema with `eval`, which the web app's security policy forbids.
// A schema reads this setting as it is made, so this module is imported before any other.
z.config({ jitless: true });
