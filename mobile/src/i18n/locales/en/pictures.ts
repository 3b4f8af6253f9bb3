export default {
  photo: {
    attach: 'Attach a photo',
    gallery: 'Choose a photo',
    camera: 'Take a photo',
    remove: 'Remove photo',
    view: 'View full screen',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    tooLarge: {
      title: 'This photo is over {{megabytes, number}} MB',
      detail: 'Choose a smaller one, or take a screenshot of it.',
    },
    unopenable: {
      title: "This photo couldn't be opened",
      detail: 'Try another one, and check that your phone has free space.',
    },
  },
  media: {
    generate: 'Generate',
    generateAgain: 'Generate again',
    save: 'Save',
    share: 'Share',
    edit: 'Edit',
    animate: 'Animate',
    savedToGallery: 'Saved to your gallery',
    savedToFolder: 'Saved to the folder you chose',
    galleryDenied: {
      title: 'Saving to the gallery is off',
      detail: 'Allow adding photos in settings, or use Share.',
    },
  },
  image: {
    intro: {
      title: 'Turn words into a picture',
      detail: 'Name the subject, the setting and the style.',
    },
    prompt: 'Describe the picture',
    shape: 'Aspect ratio',
    ratio: '{{width, number}}:{{height, number}}',
    examples: {
      first: 'A mountain range at sunset, as a travel poster',
      second: 'A fox reading in a cosy library, in watercolour',
      third: 'A studio photo of a ceramic mug on linen',
    },
  },
  edit: {
    intro: {
      title: 'Change a photo with words',
      detail: 'Edit it as often as you like. The original is always kept.',
    },
    prompt: 'Describe the change',
    nextPrompt: 'Describe the next change',
    start: 'Edit photo',
    again: 'Edit this version',
    before: 'Before',
    after: 'After',
    compare: 'Compare before and after',
    versions: 'Versions',
    original: 'Original',
    version: 'Version {{number, number}}',
    examples: {
      first: 'Put it on a plain white background',
      second: 'Remove the people in the background',
      third: 'Restyle it as an oil painting',
    },
  },
  solve: {
    intro: {
      title: 'Get the steps for any question',
      detail: 'Photograph it, or choose a photo or a screenshot.',
    },
    aim: 'Fit the question in the frame',
    noCamera: "The camera couldn't start. You can still choose a photo.",
    torch: 'Torch',
    cropHint: 'Drag the corners around one question',
    corners: {
      topLeft: 'Top left corner of the crop',
      topRight: 'Top right corner of the crop',
      bottomLeft: 'Bottom left corner of the crop',
      bottomRight: 'Bottom right corner of the crop',
    },
    wholePhoto: 'Whole photo',
    retake: 'Retake',
    note: 'Add a note (optional)',
    start: 'Solve',
  },
  animate: {
    intro: {
      title: 'Bring a photo to life',
      detail: 'Get a video of about five seconds, wide or tall to suit your photo.',
    },
    prompt: 'Describe the motion (optional)',
    video: 'Your video',
    examples: {
      first: 'The camera slowly circles the subject',
      second: 'Clouds drift and leaves move in the wind',
      third: 'They smile and wave at the camera',
    },
  },
  music: {
    intro: {
      title: 'Turn an idea into music',
      detail: 'Name a mood, a genre and the instruments.',
    },
    prompt: 'Describe the music',
    length: 'Length',
    examples: {
      first: 'Mellow lo-fi piano for a rainy evening',
      second: 'Bright acoustic guitar for a travel video',
      third: 'Cinematic strings and drums, building to a finale',
    },
  },
} as const;
