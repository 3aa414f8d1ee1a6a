// In development React records a stack for each element that it makes, and Jest's 100 frames make that slow.
Error.stackTraceLimit = 10;
