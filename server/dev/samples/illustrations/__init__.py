"""Side-view illustrations that serve as the photos of the sample listings."""
