"""Recognition of tail numbers in photographs."""
